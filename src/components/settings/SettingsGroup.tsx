import { type ComponentType, type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { GroupHeading, Icon, Row, type RowProps } from '../common';

export interface PanelProps {
  onClose: () => void;
}

export interface Setting extends Pick<
  RowProps,
  'icon' | 'tone' | 'title' | 'detail' | 'onPress'
> {
  /** The sheet or dialog that a press opens. */
  Panel?: ComponentType<PanelProps>;
  /** Makes the row a switch. */
  isOn?: boolean;
}

const SettingRow = ({ Panel, isOn, ...row }: Setting) => {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const asSwitch = isOn !== undefined && {
    role: 'switch' as const,
    'aria-checked': isOn,
    // The whole row is the control; a native Switch inside it would be a second one.
    end: (
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={isOn ? styles.thumbOn : styles.thumbOff}>
          {isOn && <Icon name="check" tone="brand" size={16} />}
        </View>
      </View>
    ),
  };
  return (
    <>
      <Row onPress={Panel && (() => setOpen(true))} {...row} {...asSwitch} />
      {isOpen && Panel && <Panel onClose={() => setOpen(false)} />}
    </>
  );
};

interface SettingsGroupProps extends PropsWithChildren {
  caption?: string;
  settings: (Setting | false)[];
}

export const SettingsGroup = ({
  caption,
  settings,
  children,
}: SettingsGroupProps) => {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {caption && <GroupHeading>{caption}</GroupHeading>}
      <View style={styles.band}>
        {settings.map(
          (setting, index) =>
            setting && (
              <View key={index} style={styles.row}>
                <SettingRow {...setting} />
              </View>
            ),
        )}
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  group: { gap: SPACE.sm },
  band: {
    marginHorizontal: -SPACE.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  row: { borderBottomWidth: 1, borderColor: colors.line },
  // As in Material 3, off is outlined and on is filled, so the two differ by more than hue.
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.secondary,
    backgroundColor: colors.inset,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  thumbOff: {
    width: 16,
    height: 16,
    marginHorizontal: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.secondary,
  },
  thumbOn: {
    width: 24,
    height: 24,
    marginHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.onBrand,
  },
}));
