import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Switch, useWindowDimensions } from 'react-native';
import { TEXT_GROWTH, useColours } from '@/theme';
import { Block } from './Block';
import { Captioned } from './Captioned';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Panel } from './Panel';
import { Tappable } from './Tappable';

interface RowText {
    label: string;
    icon?: Icon;
    /** A quiet line under the label. */
    detail?: string;
}

const ROW = {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 'sm',
    paddingHorizontal: 'm',
    paddingVertical: 'sm',
    minHeight: 56,
} as const;

/** A card of rows under an upper-case caption. */
export function RowGroup({
    caption,
    children,
}: {
    caption?: string;
    children: ReactNode;
}): ReactNode {
    return (
        <Captioned caption={caption}>
            <Panel>{children}</Panel>
        </Captioned>
    );
}

function RowLead({ label, icon, detail }: RowText): ReactNode {
    return (
        <>
            {icon && (
                <Block padding="s" borderRadius="m" backgroundColor="recessed">
                    <Glyph icon={icon} colour="accent" size={18} />
                </Block>
            )}
            <Block flex={1}>
                <Label>{label}</Label>
                {detail ? <Label variant="detail">{detail}</Label> : null}
            </Block>
        </>
    );
}

interface ValueRowProps extends RowText {
    value?: string;
    disabled?: boolean;
    onPress?(): void;
}

export function ValueRow({ value, disabled, onPress, ...text }: ValueRowProps): ReactNode {
    // Large text leaves no room for the value beside the label.
    const isStacked = useWindowDimensions().fontScale > TEXT_GROWTH.bar;
    const quietText = [value, text.detail].filter(Boolean).join('. ');
    const content = isStacked ? (
        <RowLead {...text} detail={quietText} />
    ) : (
        <>
            <RowLead {...text} />
            {value ? (
                <Label variant="detail" textAlign="right" style={{ maxWidth: '45%' }}>
                    {value}
                </Label>
            ) : null}
        </>
    );
    if (!onPress) return <Block {...ROW}>{content}</Block>;
    return (
        <Tappable
            {...ROW}
            label={text.label}
            accessibilityHint={quietText}
            disabled={disabled}
            onPress={onPress}
        >
            {content}
            <Glyph icon={ChevronRight} colour="quiet" size={18} />
        </Tappable>
    );
}

interface SwitchRowProps extends RowText {
    value: boolean;
    onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...text }: SwitchRowProps): ReactNode {
    const colours = useColours();
    return (
        <Tappable
            {...ROW}
            role="switch"
            aria-checked={value}
            label={text.label}
            accessibilityHint={text.detail}
            onPress={() => onChange(!value)}
        >
            <RowLead {...text} />
            <Block aria-hidden style={{ pointerEvents: 'none' }}>
                <Switch
                    value={value}
                    trackColor={{ false: colours.hairline, true: colours.accent }}
                    thumbColor={colours.thumb}
                    // react-native-web has a second colour, for when it is on.
                    {...{ activeThumbColor: colours.thumb }}
                />
            </Block>
        </Tappable>
    );
}
