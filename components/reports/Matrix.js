// Members down, sessions across, and a tick for each attendance. Names, dates and totals stay in view.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { grandTotal } from '../../domain/reports/detail';
import { clockTimeIn, dateIn } from '../../domain/time';
import { useFormats } from '../../hooks/useFormats';
import Card from '../Card';
import MemberName from '../MemberName';
import Text from '../Text';
import { matrixWidths } from './matrix-widths';
import MatrixDate from './MatrixDate';
import MatrixLine from './MatrixLine';
import TwoWayList from './TwoWayList';

const TIGHT_NAMES = 110;

const Quiet = (props) => <Text size={12} tone="quiet" {...props} />;
const Strong = (props) => <Text size={14} weight="bold" {...props} />;

function MemberLine({ row, days, ...line }) {
  const { t } = useTranslation();
  const deleted = row.deleted && t('reports.detail.deleted');
  // A phone's screen reader knows no tables, and reads the line as one.
  const spoken = [
    row.name,
    row.label,
    deleted,
    `${t('reports.total')} ${row.total}`,
    ...days.filter((_, column) => row.present[column]),
  ];
  const name = (
    <>
      <MemberName
        member={{ ...row, isNewVisitor: row.isNewVisitor && !row.deleted }}
        size={line.widths.name < TIGHT_NAMES ? 13 : 14}
        tone={deleted ? 'quiet' : 'text'}
      />
      {deleted && <Quiet>{deleted}</Quiet>}
    </>
  );
  return (
    <MatrixLine
      accessible
      aria-label={spoken.filter(Boolean).join(', ')}
      name={name}
      total={<Strong tone={deleted ? 'quiet' : 'text'}>{row.total}</Strong>}
      {...line}
    >
      {row.present.map((present, column) => (
        <Text
          key={column}
          role="cell"
          size={17}
          weight="bold"
          tone={deleted ? 'quiet' : 'green'}
          center
          style={styles.cell}
        >
          {present ? '✓' : ''}
        </Text>
      ))}
    </MatrixLine>
  );
}

export default function Matrix({ sessions, rows, timeZone, onPressSession }) {
  const { t } = useTranslation();
  const formats = useFormats(timeZone);
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const total = formats.number(grandTotal(sessions));
  const widths = matrixWidths({ room, sessionCount: sessions.length, totalDigits: total.length, fontScale });
  const dates = sessions.map(({ startsAt }) => dateIn(startsAt, timeZone));
  const days = sessions.map(({ startsAt }) => formats.shortDay(startsAt));
  const isShared = (date) => dates.indexOf(date) !== dates.lastIndexOf(date);

  const header = (
    <MatrixLine
      heading
      aria-rowindex={1}
      widths={widths}
      name={<Quiet>{t('reports.name')}</Quiet>}
      total={<Quiet>{t('reports.total')}</Quiet>}
    >
      {sessions.map((session, column) => (
        <MatrixDate
          key={session.id}
          session={session}
          date={dates[column]}
          clockTime={isShared(dates[column]) && clockTimeIn(session.startsAt, timeZone)}
          formats={formats}
          onPress={() => onPressSession(session)}
        />
      ))}
    </MatrixLine>
  );
  const footer = (
    <MatrixLine
      shaded
      aria-rowindex={rows.length + 2}
      widths={widths}
      name={<Strong>{t('reports.total')}</Strong>}
      total={<Strong>{total}</Strong>}
    >
      {sessions.map((session) => (
        <Strong key={session.id} role="cell" center style={styles.cell}>
          {session.total}
        </Strong>
      ))}
    </MatrixLine>
  );

  // A screen that is covered by another measures nothing, and must keep its place.
  const measure = ({ nativeEvent }) => setRoom(nativeEvent.layout.width || room);

  return (
    <Card flush onLayout={measure} style={styles.card}>
      {room > 0 && (
        <TwoWayList
          role="table"
          aria-rowcount={rows.length + 2}
          width={widths.whole}
          visibleWidth={room}
          header={header}
          footer={footer}
          data={rows}
          keyExtractor={({ memberId }) => memberId}
          renderItem={({ item, index }) => (
            <MemberLine row={item} days={days} widths={widths} aria-rowindex={index + 2} />
          )}
          initialNumToRender={16}
          windowSize={5}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginVertical: 2, overflow: 'hidden' },
  cell: { flex: 1, alignSelf: 'center' },
});
