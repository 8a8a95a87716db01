import { useContext, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TEXT_GROWTH, TOUCH_SIZE, TYPEFACES, useColours, useThemeName } from '@/theme';
import { Block } from './Block';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { SheetInput } from './sheet/SheetInput';
import { EnclosingSheet } from './sheet/sheets';

interface FieldProps extends TextInputProps {
    label: string;
    /** Leaves the label to screen readers, for a field whose icon and placeholder explain it. */
    hideLabel?: boolean;
    icon?: Icon;
    error?: string;
    trailing?: ReactNode;
}

export function Field({
    label,
    hideLabel,
    icon,
    error,
    trailing,
    style,
    ...input
}: FieldProps): ReactNode {
    const colours = useColours();
    const Entry = useContext(EnclosingSheet) ? SheetInput : TextInput;
    return (
        <Block gap="xs">
            {!hideLabel && (
                <Label variant="detailStrong" color="quiet" aria-hidden>
                    {label}
                </Label>
            )}
            <Block
                flexDirection="row"
                alignItems="center"
                gap="s"
                paddingLeft="sm"
                paddingRight={trailing ? 'none' : 'sm'}
                borderRadius="l"
                borderWidth={1}
                borderColor={error ? 'danger' : 'recessed'}
                backgroundColor="recessed"
            >
                {icon && <Glyph icon={icon} colour="quiet" size={20} />}
                <Entry
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    maxFontSizeMultiplier={TEXT_GROWTH.body}
                    placeholderTextColor={colours.quiet}
                    keyboardAppearance={useThemeName() === 'dark' ? 'dark' : 'light'}
                    style={[ENTRY_STYLE, { color: colours.text }, style]}
                    {...input}
                />
                {trailing}
            </Block>
            {error ? (
                <Label variant="detail" color="danger" role="alert">
                    {error}
                </Label>
            ) : null}
        </Block>
    );
}

const ENTRY_STYLE = {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + 2,
    fontFamily: TYPEFACES.regular,
    fontSize: 16,
    // The caret shows the focus. A browser's own ring ignores its width until it has a style.
    outlineStyle: 'solid',
    outlineWidth: 0,
} as const;
