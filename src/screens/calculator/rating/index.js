export { CalculatorRating } from './CalculatorRating';
