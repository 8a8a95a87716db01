import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { Block, Glyph, IconButton, Label, Tappable } from '@/components';
import { TimeTotal } from '@/features/study';
import { t } from '@/i18n';
import type { ItemRef } from '@/services/database/place';

interface ItemRowProps {
    item: ItemRef;
    name: string;
    detail: string;
    picture: ReactNode;
    favourite?: boolean;
    /** Controls between the name and the menu. */
    children?: ReactNode;
    onOpen(): void;
    onMenu(): void;
}

export function OptionsButton({ name, onPress }: { name: string; onPress(): void }): ReactNode {
    return (
        <IconButton
            icon={Ellipsis}
            colour="quiet"
            label={t('library.options', { name })}
            onPress={onPress}
        />
    );
}

export function ItemRow({
    item,
    name,
    detail,
    picture,
    favourite,
    children,
    onOpen,
    onMenu,
}: ItemRowProps): ReactNode {
    return (
        <Block flexDirection="row" alignItems="center" paddingRight="xs">
            <Tappable
                label={[name, detail, ...(favourite ? [t('library.favourite')] : [])].join(', ')}
                flex={1}
                flexDirection="row"
                alignItems="center"
                gap="sm"
                padding="sm"
                paddingRight="xs"
                onPress={onOpen}
                onLongPress={onMenu}
            >
                {picture}
                <Block flex={1}>
                    <Label variant="strong" numberOfLines={2}>
                        {name}
                    </Label>
                    <Block flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="s">
                        {favourite && <Glyph icon={Star} colour="quiet" size={13} filled />}
                        <Label variant="detail" flexShrink={1}>
                            {detail}
                        </Label>
                        <TimeTotal item={item} />
                    </Block>
                </Block>
            </Tappable>
            {children}
            <OptionsButton name={name} onPress={onMenu} />
        </Block>
    );
}
