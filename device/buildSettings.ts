export const API_URL = 'http://localhost:3000';
