import { useRef } from 'react';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { LiveRegion } from '../device/announcements';
import { useReveal } from '../device/RevealingScroll';

const fixButtons = (fixes, onFix) =>
  fixes.map(({ key, label, values }) => (
    <Button
      key={key}
      testID={`fix-${key}`}
      label={label}
      variant="control"
      isWide
      onPress={() => onFix(values)}
    />
  ));

/**
 * Under its `children`: a `failure`, or the `fixes` for a miss and a result's `notes`. With a `verdict` or any of those,
 * they come into view with each new `cause`.
 */
export function Notices({ failure, verdict, fixes = [], notes = [], cause, onFix, children }) {
  const ref = useRef(null);
  const detail = [failure?.detail, failure?.advice].filter(Boolean).join(' ');
  const spoken = failure
    ? `${failure.headline}. ${detail}`
    : [verdict?.text, ...notes].filter(Boolean).join('. ');
  useReveal(ref, spoken && cause);

  return (
    <LiveRegion ref={ref} announcement={spoken}>
      {children}
      {failure ? (
        <Notice isError headline={failure.headline} detail={detail}>
          {failure.fixes.length > 0 ? fixButtons(failure.fixes, onFix) : null}
        </Notice>
      ) : null}
      {fixes.length > 0 ? <Notice isError>{fixButtons(fixes, onFix)}</Notice> : null}
      {notes.map((note) => (
        <Notice key={note} detail={note} />
      ))}
    </LiveRegion>
  );
}
