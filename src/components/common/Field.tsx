import { findTextProblem } from '@muhasabah/core';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Text } from './Text';
import { LengthNote, TextBox, type TextBoxProps } from './TextBox';

interface FieldProps extends TextBoxProps {
  limit?: number;
  error?: string | false;
}

export const Caption = ({ children }: { children: string }) => (
  <Text size="detail" weight="medium" tone="secondary">
    {children}
  </Text>
);

export const Field = ({ limit = Infinity, error, ...props }: FieldProps) => (
  <View style={styles.field}>
    <Caption>{props.label}</Caption>
    <TextBox
      {...props}
      invalid={!!error || !!findTextProblem(props.value, limit, 0)}
    />
    <LengthNote text={props.value} limit={limit} />
    {!!error && (
      <Text role="alert" size="detail" tone="danger">
        {error}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: SPACE.xs } });
