import type { Place } from './crescent';

const places = (byName: Record<string, Place>) => Object.values(byName);

export const KUALA_LUMPUR: Place = [3.14, 101.69];
export const SINGAPORE: Place = [1.35, 103.82];
export const BANDAR_SERI_BEGAWAN: Place = [4.9, 114.94];
export const KARACHI: Place = [24.86, 67];
export const DHAKA: Place = [23.81, 90.41];
export const DELHI: Place = [28.61, 77.21];
export const RABAT: Place = [34.02, -6.84];
export const WELLINGTON: Place = [-41.29, 174.78];

export const INDONESIA = places({
  sabang: [5.89, 95.32],
  bandaAceh: [5.55, 95.32],
  padang: [-0.95, 100.35],
  pelabuhanRatu: [-6.99, 106.55],
  kupang: [-10.18, 123.61],
  merauke: [-8.49, 140.4],
});

// The crescent grows as sunset moves west, so west coasts stand for their continents.
// Diyanet's dates leave western Alaska out.
export const MAINLAND_AMERICAS = places({
  anchorage: [61.2, -149.9],
  yakutat: [59.5, -139.7],
  princeRupert: [54.3, -130.3],
  vancouver: [49.3, -123.1],
  eureka: [40.8, -124.2],
  losAngeles: [34.1, -118.2],
  caboSanLucas: [22.9, -109.9],
  acapulco: [16.9, -99.8],
  nicoya: [10.1, -85.5],
  talara: [-4.6, -81.3],
  lima: [-12, -77],
  antofagasta: [-23.6, -70.4],
  concepcion: [-36.8, -73],
  puertoAysen: [-45.4, -72.7],
  puntaArenas: [-53.2, -70.9],
});

export const AFRICA_AND_EUROPE = places({
  galway: [53.3, -9.1],
  lisbon: [38.7, -9.1],
  dakar: [14.7, -17.4],
  luanda: [-8.8, 13.2],
  capeTown: [-33.9, 18.4],
});
