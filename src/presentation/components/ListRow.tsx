import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, type Tone } from '../constants/theme';
import { useFormatter, usePalette } from '../providers/contexts';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Pill, type PillProps } from './Pill';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  pill?: PillProps | false | null;
  /** Text at the end of the row, such as an amount. */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  endIcon?: IconName;
  /** A control of its own, beside the row's pressable area. */
  accessory?: ReactNode;
  isUnread?: boolean;
  isSelected?: boolean;
  /** Makes a pressable row a checkbox. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  pill,
  value,
  endIcon,
  accessory,
  ...state
}: ListRowProps) {
  const { t } = useFormatter();
  const palette = usePalette();
  const checkboxIcon =
    state.isChecked !== undefined && (state.isChecked ? 'check-box' : 'check-box-outline-blank');
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} size={subtitle ? 'medium' : 'small'} />}
      <Row fills wraps gap="xs">
        <Column gap="none" style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone={state.isSelected ? 'text' : 'quiet'}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {value || pill ? (
          <Column gap="xs" align="flex-end">
            {value ? <Text variant="strong">{value}</Text> : null}
            {pill && <Pill {...pill} />}
          </Column>
        ) : null}
      </Row>
      {state.isUnread && (
        <View
          role="img"
          aria-label={t('common.unread')}
          style={[styles.unreadDot, { backgroundColor: palette.brand }]}
        />
      )}
    </>
  );
  return (
    <Row
      gap="none"
      style={{ backgroundColor: state.isSelected ? palette.brandTint : palette.card }}
    >
      {state.onPress ? (
        <Touchable
          role={checkboxIcon ? 'checkbox' : 'button'}
          aria-checked={state.isChecked}
          disabled={state.isDisabled}
          onPress={() => state.onPress?.()}
          style={styles.content}
        >
          {content}
          <Icon
            name={checkboxIcon || endIcon || 'chevron-right'}
            tone={state.isChecked || endIcon ? 'brand' : 'quiet'}
          />
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: 12,
  },
  // The basis makes a pill wrap below the text when large type leaves no room beside it.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  unreadDot: { width: 10, height: 10, borderRadius: corner.pill },
  accessory: { paddingRight: space.md, paddingVertical: space.sm, maxWidth: '45%' },
});
