import type { Feature } from '../../feature';
import type { Services } from '../../services';
import type { ExplanationProvider } from '../../tutor/provider';

export const explanations: (
  services: Services,
  provider: ExplanationProvider,
) => Feature = () => ({});
