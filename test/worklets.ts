import { createContext, Script } from 'node:vm';

const scripts = new Map<string, Script>();

function scriptOf(code) {
    if (!scripts.has(code)) scripts.set(code, new Script(`(${code})`));
    return scripts.get(code);
}

/**
 * Rebuilds a worklet from its compiled code in a fresh context, as the UI runtime does. Plain data
 * is copied, Skia's objects are shared, and a function that isn't a worklet throws when called.
 */
export function onUiRuntime(worklet, globals) {
    const context = createContext(globals);
    const copy = (value) => {
        if (typeof value === 'function') {
            if (!value.__initData) {
                return () => {
                    throw new Error(`${value.name} is not a worklet`);
                };
            }
            return scriptOf(value.__initData.code)
                .runInContext(context)
                .bind({
                    __closure: copy(value.__closure),
                });
        }
        if (Array.isArray(value)) return value.map(copy);
        if (value?.constructor !== Object || 'PictureRecorder' in value) return value;
        return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, copy(item)]));
    };
    return copy(worklet);
}
