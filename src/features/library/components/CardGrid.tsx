import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Block, IconButton, useBottomClearance } from '@/components';
import { useColumns } from '../hooks/useColumns';

interface CardGridProps<T> {
    items: readonly T[];
    keyOf(item: T): string;
    card(item: T, index: number): ReactNode;
    /** Whether an item takes a whole line, as a caption does. */
    spans?(item: T): boolean;
    /** Items of one type can take over each other's views while scrolling. */
    typeOf?(item: T): string;
    header?: ReactElement;
    empty: ReactElement;
    add: { label: string; onPress(): void };
}

const ADD_SIZE = 56;

/** Cards in as many columns as fit, with the round button that adds one. */
export function CardGrid<T>({
    items,
    keyOf,
    card,
    spans,
    typeOf,
    header,
    empty,
    add,
}: CardGridProps<T>): ReactNode {
    const columns = useColumns();
    const clearance = useBottomClearance();
    const padding = { paddingHorizontal: 12, paddingBottom: clearance + ADD_SIZE };
    return (
        <>
            {items.length === 0 ? (
                <ScrollView contentContainerStyle={{ ...padding, flexGrow: 1 }}>
                    {header}
                    {empty}
                </ScrollView>
            ) : (
                <FlashList
                    data={items}
                    numColumns={columns}
                    keyExtractor={keyOf}
                    getItemType={typeOf}
                    overrideItemLayout={(layout, item) => {
                        layout.span = spans?.(item) ? columns : 1;
                    }}
                    renderItem={({ item, index }) => (
                        <Block padding="xs">{card(item, index)}</Block>
                    )}
                    ListHeaderComponent={header}
                    // Otherwise a row that is added at the top arrives out of view.
                    maintainVisibleContentPosition={{ disabled: true }}
                    contentContainerStyle={padding}
                />
            )}
            <IconButton
                {...add}
                icon={Plus}
                colour="onAccent"
                backgroundColor="accent"
                position="absolute"
                right={20}
                bottom={clearance - 8}
                width={ADD_SIZE}
                height={ADD_SIZE}
                borderRadius="pill"
                style={{ boxShadow: '0 4px 12px #00000040' }}
            />
        </>
    );
}
