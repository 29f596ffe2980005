import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { layout } from '../layout';
import { Notice } from '../Notice';
import { spacing } from '../tokens';
import { useFormScroller } from './FormScrollView';

interface FieldRowProps<Draft extends FieldValues> {
  /** The fields in this row. Their errors appear below it, at its full width. */
  names: FieldPath<Draft>[];
  children: ReactNode;
}

export function FieldRow<Draft extends FieldValues>({
  names,
  children,
}: FieldRowProps<Draft>): ReactElement {
  const { errors, submitCount } = useFormState<Draft>({ name: names });
  const messages = names
    .map((name) => errors[name]?.message)
    .filter((message) => typeof message === 'string');
  const hasError = messages.length > 0;
  const scroller = useFormScroller();
  const rowRef = useRef<View>(null);

  // Scrolls on a submission only: an error that appears on blur must not hide the next field.
  const handledSubmitCountRef = useRef(0);
  useEffect(() => {
    if (hasError && submitCount > handledSubmitCountRef.current)
      scroller?.revealView(rowRef.current);
    handledSubmitCountRef.current = submitCount;
  }, [hasError, scroller, submitCount]);

  return (
    <View ref={rowRef} collapsable={false} style={layout.stack}>
      <View style={styles.fields}>{children}</View>
      {messages.map((message) => (
        <Notice key={message} message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row', gap: spacing.sm } });
