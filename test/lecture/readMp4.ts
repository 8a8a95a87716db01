import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

/** An MP4 file as an independent reader sees it. */
export async function readMp4(bytes) {
    const track = await new Input({
        source: new BufferSource(bytes),
        formats: [MP4],
    }).getPrimaryAudioTrack();
    const sink = new EncodedPacketSink(track);
    const frames = [];
    for await (const { data } of sink.packets()) frames.push(Buffer.from(data));
    return {
        config: await track.getDecoderConfig(),
        seconds: await track.computeDuration(),
        frames,
        frameAt: async (seconds) => Buffer.from((await sink.getPacket(seconds)).data),
    };
}
