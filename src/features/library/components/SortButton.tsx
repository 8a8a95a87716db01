import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { Glyph, Label, openMenu, reportIfUnsaved, Tappable } from '@/components';
import { t } from '@/i18n';
import { NOTE_ORDERS } from '@/services/database/noteOrder';
import { defineSetting } from '@/services/database/settings';

export const noteOrder = defineSetting('noteOrder', v.picklist(NOTE_ORDERS), 'updated');

function chooseOrder(): void {
    openMenu(
        t('library.sort'),
        NOTE_ORDERS.map((order) => ({
            label: t(`library.order.${order}`),
            selected: order === noteOrder.get(),
            onPress: () => void reportIfUnsaved(noteOrder.set(order)),
        })),
    );
}

export function SortButton(): ReactNode {
    const current = t(`library.order.${noteOrder.useValue()}`);
    return (
        <Tappable
            label={t('library.sort')}
            accessibilityHint={current}
            flexDirection="row"
            alignItems="center"
            gap="xs"
            onPress={chooseOrder}
        >
            <Glyph icon={ArrowDownUp} colour="quiet" size={16} />
            <Label variant="detail">{current}</Label>
        </Tappable>
    );
}
