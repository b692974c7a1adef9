import { FreeSessions } from '../components/plans/FreeSessions';
import { PlanChooser } from '../components/plans/PlanChooser';
import { useServices } from '../context/ServicesContext';

export const PaywallScreen = () =>
  useServices().billing ? <PlanChooser /> : <FreeSessions />;
