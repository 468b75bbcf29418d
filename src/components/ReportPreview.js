import { Fragment } from 'react';
import { Answer } from './Answer';
import { CrossSection } from './CrossSection';
import { Heading, Padded } from './layout';
import { Passage } from './Passage';
import { ReadingRow } from './ReadingRow';
import { Type } from './Type';

export function ReportPreview({ report: { title, facts, answer, tables, drawing, passages } }) {
  return (
    <>
      <Padded>
        <Type variant="title" role="heading" aria-level={2}>
          {title}
        </Type>
        <Type soft>{facts.join('\n')}</Type>
      </Padded>
      <Answer title={answer.title} text={answer.value} remark={answer.second} />
      <CrossSection drawing={drawing} />
      {tables.map(({ heading, rows }) => (
        <Fragment key={heading}>
          <Heading variant="title">{heading}</Heading>
          {rows.map((row) => (
            <ReadingRow key={row.title} title={row.title} text={row.value} second={row.second} />
          ))}
        </Fragment>
      ))}
      {passages.map(({ heading, lines }) => (
        <Passage key={heading} heading={heading} entries={lines} />
      ))}
    </>
  );
}
