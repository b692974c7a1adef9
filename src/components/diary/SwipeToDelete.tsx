import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { getDirectionProps } from '../../i18n/direction';
import { Button, Tappable } from '../common';

interface SwipeToDeleteProps {
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

export const SwipeToDelete = ({
  onPress,
  onDelete,
  children,
}: SwipeToDeleteProps) => {
  const { t } = useTranslation();
  const { direction } = useAppearance();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setSwiped] = useState(false);

  const handleDelete = () => {
    swipeable.current?.close();
    onDelete();
  };

  const renderAction = () => (
    <View style={styles.action}>
      {isSwiped && (
        <Button
          variant="danger"
          size="small"
          label={t('common.delete')}
          onPress={handleDelete}
          style={styles.button}
        />
      )}
    </View>
  );

  // Swipeable measures left to right, so it gets that layout and the row inside gets its own back.
  return (
    <View {...getDirectionProps('ltr')}>
      <Swipeable
        ref={swipeable}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
      >
        <View {...getDirectionProps(direction)}>
          <Tappable
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'delete' && onDelete()
            }
            onPress={() => !isSwiped && onPress()}
          >
            {children}
          </Tappable>
        </View>
      </Swipeable>
    </View>
  );
};

const styles = StyleSheet.create({
  action: { width: 104, paddingHorizontal: SPACE.xs },
  button: { flex: 1 },
});
