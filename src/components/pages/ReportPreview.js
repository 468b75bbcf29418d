import { Fragment } from 'react';
import { space } from '../../styles/tokens';
import { Heading, Padded } from '../base/layout';
import { Notice } from '../base/Notice';
import { View } from '../device/primitives';
import { Text } from '../base/Text';
import { ruled, themedStyles } from '../base/themedStyles';
import { CrossSection } from '../result/CrossSection';
import { Passage } from './Passage';

const useStyles = themedStyles((theme) => ({
  answer: { paddingVertical: space.s, paddingHorizontal: space.l, backgroundColor: theme.roles.result.fill },
  // The padding is outside the cells' row, since a phone would count it in their percentages.
  row: { paddingVertical: space.xs, paddingHorizontal: space.l, ...ruled(theme) },
  cells: { flexDirection: 'row', alignItems: 'center', columnGap: space.s },
  title: { flex: 1, minWidth: '30%' },
  second: { flexShrink: 1, textAlign: 'right' },
  value: { maxWidth: '50%' },
}));

function Answer({ title, value, second, isFailure, verdict }) {
  const styles = useStyles();
  if (isFailure) return <Notice isError headline={value} detail={second} />;
  return (
    <View accessible style={styles.answer}>
      <Text variant="strong" ink="result">
        {title}
      </Text>
      <Text variant="answer" selectable>
        {value}
      </Text>
      {second ? <Text>{second}</Text> : null}
      {verdict ? (
        <Text variant="strong" ink={verdict.outcome === 'meets' ? 'result' : 'invalid'}>
          {verdict.text}
        </Text>
      ) : null}
    </View>
  );
}

function TableRow({ title, value, second }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View testID="report-row" style={styles.cells}>
        <Text style={styles.title}>{title}</Text>
        {second ? (
          <Text variant="small" ink="soft" style={styles.second}>
            {second}
          </Text>
        ) : null}
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
      </View>
    </View>
  );
}

export function ReportPreview({ report: { title, facts, answer, tables, drawing, passages } }) {
  return (
    <>
      <Padded>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text ink="soft">{facts.join('\n')}</Text>
      </Padded>
      <Answer {...answer} />
      {drawing ? <CrossSection drawing={drawing} /> : null}
      {tables.map(({ heading, rows }) => (
        <Fragment key={heading}>
          <Heading>{heading}</Heading>
          {rows.map((row) => (
            <TableRow key={row.title} {...row} />
          ))}
        </Fragment>
      ))}
      {passages.map(({ heading, lines }) => (
        <Passage key={heading} heading={heading} entries={[lines.join('\n')]} />
      ))}
    </>
  );
}
