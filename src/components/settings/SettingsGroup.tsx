import { type ComponentType, type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { Row, type RowProps, Text } from '../common';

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
        <View style={styles.thumb} />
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
      {caption && (
        <Text
          role="heading"
          aria-level={2}
          size="caption"
          weight="bold"
          tone="secondary"
        >
          {caption}
        </Text>
      )}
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
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.secondary,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: RADIUS.round,
    backgroundColor: colors.card,
  },
}));
