import { createContext, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';
import { shieldLastPress } from '../TapShield';

export interface SheetOptions {
    title: string;
    testID?: string;
    /** False where only the content may close the sheet, as while work is under way. */
    dismissable?: boolean;
    content(close: () => void): ReactNode;
    /** Runs once, however the sheet closes. */
    onClose?(): void;
}

export interface Sheet extends SheetOptions {
    readonly key: number;
    close(): void;
}

/** The open sheets, the uppermost last. */
export const useSheets = create<readonly Sheet[]>(() => []);
useSheets.subscribe(shieldLastPress);

/** Lets a sheet's content answer a dismissal itself. Null gives it back to the sheet. */
type InterceptDismissal = (handler: (() => void) | null) => void;

export const EnclosingSheet = createContext<InterceptDismissal | null>(null);

let lastKey = 0;

/** Opens a sheet over any that are open, and returns the function that closes it. */
export function openSheet(options: SheetOptions): () => void {
    const sheet: Sheet = { ...options, key: ++lastKey, close };
    function close(): void {
        if (!useSheets.getState().includes(sheet)) return;
        useSheets.setState((open) => open.filter((other) => other !== sheet), true);
        options.onClose?.();
    }
    // The keyboard of a field below would cover the sheet.
    Keyboard.dismiss();
    useSheets.setState((open) => [...open, sheet], true);
    return close;
}

/** Opens a sheet that ends in an answer. Dismissing it answers undefined. */
export function askInSheet<T>(
    options: Pick<SheetOptions, 'title' | 'testID'> & {
        content(answer: (value: T) => void): ReactNode;
    },
): Promise<T | undefined> {
    return new Promise((resolve) => {
        openSheet({
            ...options,
            onClose: () => resolve(undefined),
            content: (close) =>
                options.content((value) => {
                    resolve(value);
                    close();
                }),
        });
    });
}
