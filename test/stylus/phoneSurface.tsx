import { render } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PointerSurface } from '@/components/PointerSurface';
import type { PhoneCall } from './phonePayloads';

export function mountPhoneSurface(onSamples) {
    return phoneSurfaceIn(render(<PointerSurface onSamples={onSamples} />));
}

/** Stands in for the native code that calls the PointerSurface on a screen. */
export function phoneSurfaceIn(screen) {
    const detector = screen.UNSAFE_getByType(PointerSurface).findByType(GestureDetector);
    const [manual, hover] = detector.props.gesture.toGestureArray();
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
