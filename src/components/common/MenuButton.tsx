import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem extends Pick<RowProps, 'icon' | 'tone' | 'title'> {
  onPress: () => void;
}

interface MenuButtonProps {
  items: MenuItem[];
}

/** A header's overflow menu. */
export const MenuButton = ({ items }: MenuButtonProps) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.menu')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.menu')} onClose={() => setOpen(false)}>
          <View>
            {items.map(({ onPress, ...item }) => (
              <Row
                key={item.title}
                {...item}
                end={false}
                onPress={() => {
                  setOpen(false);
                  onPress();
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
