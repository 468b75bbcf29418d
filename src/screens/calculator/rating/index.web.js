import { lazy, Suspense } from 'react';
import { Notice } from '../../../components/base/Notice';

const NotLoaded = () => (
  <Notice headline="The rating could not be loaded" detail="Reconnect, then reload the page." />
);

// The chart's libraries are no part of the first load.
const LazyRating = lazy(() =>
  import('./CalculatorRating').then(
    (module) => ({ default: module.CalculatorRating }),
    () => ({ default: NotLoaded }),
  ),
);

export const CalculatorRating = (props) => (
  <Suspense>
    <LazyRating {...props} />
  </Suspense>
);
