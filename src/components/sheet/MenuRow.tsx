import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Glyph, type Icon } from '../Glyph';
import { Label } from '../Label';
import { Tappable, type TappableProps } from '../Tappable';
import { openSheet } from './sheets';

export interface MenuRowProps extends TappableProps {
    label: string;
    icon?: Icon;
    /** A quiet word at the right, such as "Pro". */
    note?: string;
    danger?: boolean;
    onPress(): void;
}

export function MenuRow({ icon, note, danger, ...props }: MenuRowProps): ReactNode {
    const ink = danger ? 'danger' : 'text';
    return (
        <Tappable
            flexDirection="row"
            alignItems="center"
            gap="sm"
            paddingHorizontal="m"
            paddingVertical="sm"
            borderRadius="l"
            backgroundColor={danger ? 'dangerFill' : 'recessed'}
            accessibilityHint={note}
            {...props}
        >
            {icon && <Glyph icon={icon} colour={ink} size={20} />}
            <Label variant="strong" color={ink} numberOfLines={3} flex={1}>
                {props.label}
            </Label>
            {note ? <Label variant="detail">{note}</Label> : null}
            {props.selected && <Glyph icon={Check} size={20} />}
        </Tappable>
    );
}

/** Opens a sheet of actions, which closes as one is chosen. */
export function openMenu(title: string, rows: readonly (MenuRowProps | false)[]): void {
    openSheet({
        title,
        content: (close) =>
            rows.map(
                (row) =>
                    row && (
                        <MenuRow
                            key={row.label}
                            {...row}
                            onPress={() => {
                                close();
                                row.onPress();
                            }}
                        />
                    ),
            ),
    });
}
