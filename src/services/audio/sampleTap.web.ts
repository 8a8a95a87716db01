const NAME = 'sample-tap';

// The audio thread hands over 128 samples at a time. Tenths of a second spare the main thread.
const PROCESSOR = `
registerProcessor('${NAME}', class extends AudioWorkletProcessor {
    block = new Float32Array(128 * 40);
    filled = 0;
    process([[samples = new Float32Array(128)]]) {
        this.block.set(samples, this.filled);
        this.filled = (this.filled + samples.length) % this.block.length;
        if (this.filled === 0) this.port.postMessage(this.block);
        return true;
    }
});`;

/**
 * Hears a stream as blocks of mono samples, which queue up while the main thread is busy. Keep the
 * node that it gives: Chromium collects an unreferenced one during a pause, and silence follows.
 */
export async function tapSamples(
    context: AudioContext,
    stream: MediaStream,
    onSamples: (samples: Float32Array<ArrayBuffer>) => void,
): Promise<AudioNode> {
    const script = URL.createObjectURL(new Blob([PROCESSOR], { type: 'text/javascript' }));
    await context.audioWorklet.addModule(script);
    URL.revokeObjectURL(script);
    const tap = new AudioWorkletNode(context, NAME, {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
    });
    tap.port.onmessage = ({ data }) => onSamples(data);
    const source = context.createMediaStreamSource(stream);
    source.connect(tap);
    return source;
}
