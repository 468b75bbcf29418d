import { memo } from 'react';
import { Rating } from '../../../components/result/Rating';
import { buildRating, shareRating } from '../../../services/rating';

export const CalculatorRating = memo(function CalculatorRating({ calculation, decimals }) {
  const rating = buildRating(calculation, decimals);
  return rating ? <Rating rating={rating} onShare={() => shareRating(calculation, rating)} /> : null;
});
