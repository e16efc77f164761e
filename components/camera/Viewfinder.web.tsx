import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import type { ViewfinderProps } from "./types";

/** expo-camera asks a browser for no size, and so gets 640 × 480: too small to read a price tag. */
const BACK_CAMERA = { video: { facingMode: "environment", width: 1920, height: 1440 } };
const FILLING = {
  height: "100%",
  objectFit: "contain",
  position: "absolute",
  width: "100%",
} as const;

export default function Viewfinder({ ref, torch, onReady, onTrouble }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  const hasTorch = track !== undefined && "torch" in track.getSettings();

  const fail = useEffectEvent(({ name }: Error) =>
    onTrouble(name === "NotAllowedError" ? "denied" : "broken"),
  );
  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia(BACK_CAMERA).catch((error) => fail(error));
    void opening.then((stream) => {
      if (!stream || !video.current) return;
      video.current.srcObject = stream;
      setTrack(stream.getVideoTracks()[0]);
    });
    return () =>
      void opening.then((stream) => stream && stream.getTracks().forEach((each) => each.stop()));
  }, []);

  useEffect(() => {
    const lit: MediaTrackConstraintSet & { torch: boolean } = { torch };
    if (hasTorch) void Promise.allSettled([track.applyConstraints({ advanced: [lit] })]);
  }, [track, hasTorch, torch]);

  useImperativeHandle(ref, () => ({
    async take() {
      if (!video.current) throw new Error("The camera gave no picture");
      const canvas = new OffscreenCanvas(video.current.videoWidth, video.current.videoHeight);
      canvas.getContext("2d")?.drawImage(video.current, 0, 0);
      return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
    },
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady({ hasTorch })}
      style={FILLING}
    />
  );
}
