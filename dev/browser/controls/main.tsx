import { createRoot } from 'react-dom/client';
import { ClockControls } from './ClockControls';
import { SampleControls } from './SampleControls';
import { ServerStatus } from './ServerStatus';
import { StandInControls } from './StandInControls';

createRoot(document.querySelector('aside')!).render(
  <>
    <h1>Dev controls</h1>
    <ServerStatus />
    <ClockControls />
    <SampleControls />
    <StandInControls />
  </>,
);
