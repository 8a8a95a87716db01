import { render } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PointerSurface } from '@/components/PointerSurface';
import type { PhoneCall } from './phonePayloads';

/** Mounts the phone's PointerSurface, and stands in for the native code that calls it. */
export function mountPhoneSurface(onSamples) {
    const screen = render(<PointerSurface onSamples={onSamples} />);
    const [manual, hover] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
    const surface = {
        /** An active gesture keeps touches from the rest of the app. */
        isActive: false,
        deliver({ gesture, callback, event }: Omit<PhoneCall, 'sample'>) {
            ({ manual, hover })[gesture].handlers[callback](event, {
                activate: () => (surface.isActive = true),
                end: () => (surface.isActive = false),
            });
        },
    };
    return surface;
}
