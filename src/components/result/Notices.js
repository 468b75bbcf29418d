import { useRef } from 'react';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { LiveRegion } from '../device/announcements';
import { useReveal } from '../device/RevealingScroll';

/** A `failure` with its fixes, or a result's `notes`. They come into view with each new `cause`. */
export function Notices({ failure, notes = [], cause, onFix }) {
  const ref = useRef(null);
  const detail = [failure?.detail, failure?.advice].filter(Boolean).join(' ');
  const spoken = failure ? `${failure.headline}. ${detail}` : notes.join(' ');
  useReveal(ref, spoken && cause);

  return (
    <LiveRegion ref={ref} announcement={spoken}>
      {failure ? (
        <Notice isError headline={failure.headline} detail={detail}>
          {failure.fixes.map(({ key, label, values }) => (
            <Button
              key={key}
              testID={`fix-${key}`}
              label={label}
              variant="control"
              isWide
              onPress={() => onFix(values)}
            />
          ))}
        </Notice>
      ) : null}
      {notes.map((note) => (
        <Notice key={note} detail={note} />
      ))}
    </LiveRegion>
  );
}
