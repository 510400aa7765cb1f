import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sourceNoticeAtom } from '../../state/atoms/forecast.ts';
import { WEATHER_CREDIT } from '../../text/credits.ts';
import { Row } from '../../ui/layout/row.tsx';
import { Tag } from '../../ui/tag.tsx';
import { CreditLink } from './credit-link.tsx';

/** The weather licence requires this link wherever the data appears. */
export function WeatherCredit({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Row wraps style={styles.row}>
      {children}
      <CreditLink {...WEATHER_CREDIT} />
    </Row>
  );
}

export function SourceNotice(): ReactNode {
  const notice = useAtomValue(sourceNoticeAtom);
  return notice !== null && <Tag label={notice} />;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
