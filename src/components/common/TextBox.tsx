import { cleanText, getTextDirection, lengthOf } from '@muhasabah/core';
import { type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, TOUCH_TARGET, TYPE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { Text } from './Text';

export interface TextBoxProps extends TextInputProps {
  label: string;
  value: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const TextBox = ({ label, invalid, style, ...props }: TextBoxProps) => {
  const { colors, direction, scheme } = useAppearance();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.secondary}
      keyboardAppearance={scheme}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      {...props}
      style={[
        styles.box,
        styles[getTextDirection(props.value) ?? direction],
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    />
  );
};

const SHOWN_FROM = 0.9;

/** Counts near the limit. Text past it stays in the box, so a long paste is never cut silently. */
export const LengthNote = ({
  text,
  limit,
}: {
  text: string;
  limit: number;
}) => {
  const { t } = useTranslation();
  const length = lengthOf(cleanText(text));
  if (length < limit * SHOWN_FROM) {
    return null;
  }
  const isOver = length > limit;
  return (
    <Text
      size="detail"
      tone={isOver ? 'danger' : 'secondary'}
      role={isOver ? 'alert' : undefined}
    >
      {t(isOver ? 'common.tooLong' : 'common.length', { length, limit })}
    </Text>
  );
};

const useStyles = themedStyles(colors => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TYPE.body.fontSize,
  },
  multiline: { lineHeight: TYPE.body.lineHeight, textAlignVertical: 'top' },
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
  focused: { borderColor: colors.brand },
  invalid: { borderColor: colors.danger },
}));
