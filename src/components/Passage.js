import styled from 'styled-components/native';
import { space } from '../styles/tokens';
import { Heading, ruled } from './layout';
import { Type } from './Type';

const Entry = styled.View`
  padding: ${space.s}px ${space.l}px;
  ${ruled};
`;

/** A heading over ruled entries, each plain text or { term, text, aside }. */
export function Passage({ heading, entries }) {
  if (entries.length === 0) return null;
  return (
    <>
      <Heading variant="title">{heading}</Heading>
      {entries.map((entry, index) => (
        <Entry key={index}>
          {entry.term ? <Type variant="strong">{entry.term}</Type> : null}
          <Type selectable>{entry.text ?? entry}</Type>
          {entry.aside ? (
            <Type variant="unit" soft>
              {entry.aside}
            </Type>
          ) : null}
        </Entry>
      ))}
    </>
  );
}
