/** Remembers the values that were last asked for, up to a count. */
export class Recent<Value> {
    /** Least recently used first. */
    private readonly values = new Map<string, Value>();

    constructor(
        private readonly capacity: number,
        private readonly forget?: (value: Value) => void,
    ) {}

    get(key: string, make: () => Value): Value {
        const value = this.values.get(key) ?? make();
        this.values.delete(key);
        this.values.set(key, value);
        if (this.values.size > this.capacity) {
            const [oldestKey, oldest] = this.values.entries().next().value!;
            this.values.delete(oldestKey);
            this.forget?.(oldest);
        }
        return value;
    }
}
