import type { ReactNode } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';
import { TOUCH_SIZE } from '@/theme';

/** From the first touch of a double tap to the latest that its second lands. */
const DOUBLE_TAP_MS = 450;

interface Press {
    readonly x: number;
    readonly y: number;
    readonly time: number;
}

let lastPress: Press | undefined;
const useShielded = create<Press | null>(() => null);

export function notePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    // A key has no place.
    lastPress = pageX === undefined ? undefined : { x: pageX, y: pageY, time: Date.now() };
}

/** Call it when a sheet or screen comes or goes, which may be under a finger that taps twice. */
export function shieldLastPress(): void {
    const press = lastPress;
    const msLeft = press ? press.time + DOUBLE_TAP_MS - Date.now() : 0;
    if (!press || msLeft <= 0) return;
    useShielded.setState(press, true);
    setTimeout(() => useShielded.setState((now) => (now === press ? null : now), true), msLeft);
}

/** Takes the second tap of a double tap, which would otherwise act on what has just appeared. */
export function TapShield(): ReactNode {
    const press = useShielded();
    if (!press) return null;
    return (
        <Pressable
            aria-hidden
            tabIndex={-1}
            style={{
                position: 'absolute',
                left: press.x - TOUCH_SIZE / 2,
                top: press.y - TOUCH_SIZE / 2,
                width: TOUCH_SIZE,
                height: TOUCH_SIZE,
                // On Android, gesture-handler passes through a view that has no background.
                backgroundColor: '#00000001',
            }}
        />
    );
}
