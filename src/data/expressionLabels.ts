import type { ExpressionId } from '../types/animation';

export const EXPRESSION_LABELS: Record<ExpressionId, string> = {
  happiness: 'Happiness',
  anger: 'Anger',
  surprise: 'Surprise',
  sadness: 'Sadness',
  fear: 'Fear',
  disgust: 'Disgust',
};
