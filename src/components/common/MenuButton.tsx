import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Row, type RowProps } from './Row';
import { Sheet, type SheetHandle } from './Sheet';

export interface MenuItem extends Pick<RowProps, 'icon' | 'tone' | 'title'> {
  onPress: () => void;
}

interface MenuButtonProps {
  items: MenuItem[];
}

/** A header's overflow menu. An item's `onPress` runs after the menu has closed. */
export const MenuButton = ({ items }: MenuButtonProps) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const sheet = useRef<SheetHandle>(null);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.menu')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          ref={sheet}
          title={t('common.menu')}
          onClose={() => setOpen(false)}
        >
          <View>
            {items.map(({ onPress, ...item }) => (
              <Row
                key={item.title}
                {...item}
                end={false}
                onPress={() => sheet.current?.close(onPress)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
