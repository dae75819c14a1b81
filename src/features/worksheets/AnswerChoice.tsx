import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslator } from '../../i18n/translator';
import { type Answer, ANSWERS } from '../../store/records';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface AnswerChoiceProps {
  label: string;
  value: Answer | null;
  onChange: (answer: Answer) => void;
}

export function AnswerChoice({ label, value, onChange }: AnswerChoiceProps): ReactElement {
  const { t } = useTranslator();
  const { colors, isSingleColumn } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.choice, isSingleColumn && styles.wrappingChoice]}
    >
      {ANSWERS.map((answer) => {
        const isChecked = answer === value;
        return (
          <Touchable
            key={answer}
            role="radio"
            label={t(`worksheets.answers.${answer}`)}
            aria-checked={isChecked}
            onPress={() => onChange(answer)}
            style={[
              styles.option,
              isSingleColumn ? styles.wrappingOption : styles.equalOption,
              { backgroundColor: isChecked ? colors.primary : colors.surfaceMuted },
            ]}
          >
            {isChecked && <Icon name="check" color="onPrimary" size={16} />}
            <Text variant="secondaryStrong" color={isChecked ? 'onPrimary' : 'text'} isCentered>
              {t(`worksheets.answers.${answer}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', gap: spacing.sm },
  wrappingChoice: { flexWrap: 'wrap' },
  equalOption: { flexBasis: 0 },
  wrappingOption: { minWidth: 72, maxWidth: '100%' },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control,
  },
});
