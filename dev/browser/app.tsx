import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { portableServices } from '../../device/portableServices';
import type { Services } from '../../src/services';
import { devNow } from './clock';
import { TimePicker } from './TimePicker';

const services: Services = {
  ...portableServices('/api'),
  now: devNow,
  TimePicker,
};

createRoot(document.getElementById('app')!).render(<App services={services} />);
