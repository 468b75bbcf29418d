import { memo } from 'react';
import { Rating } from '../../../components/result/Rating';
import { buildRating, shareRating } from '../../../services/tables/rating';

export const CalculatorRating = memo(function CalculatorRating({ calculation, decimals, about }) {
  const rating = buildRating(calculation, decimals);
  return rating ? (
    <Rating rating={rating} about={about} onShare={() => shareRating(calculation, rating)} />
  ) : null;
});
