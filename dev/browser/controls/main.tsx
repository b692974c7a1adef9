import { createRoot } from 'react-dom/client';
import { ClockControls } from './ClockControls';
import { SampleControls } from './SampleControls';
import { ServerStatus } from './ServerStatus';

createRoot(document.querySelector('aside')!).render(
  <>
    <h1>Dev controls</h1>
    <ServerStatus />
    <ClockControls />
    <SampleControls />
  </>,
);
