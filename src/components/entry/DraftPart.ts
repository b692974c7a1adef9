import type { Draft } from '../../store/drafts/slice';

export interface DraftPartProps {
  draft: Draft;
  onChange: (change: Partial<Draft>) => void;
}
