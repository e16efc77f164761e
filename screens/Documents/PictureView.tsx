import { useEffect, useEffectEvent, useRef } from "react";
import { MediaImage } from "../../components";
import Zoomable, { type Zoom } from "../../components/media/Zoomable";
import { sharedStyles } from "../../constants/styles";
import ViewerBar from "./ViewerBar";

export default function PictureView({
  uri,
  title,
  onShown,
}: {
  uri: string;
  title: string;
  onShown(): void;
}) {
  const zoom = useRef<Zoom>(null);
  const shown = useEffectEvent(onShown);
  useEffect(() => void shown(), []);
  return (
    <>
      <Zoomable ref={zoom}>
        <MediaImage whole url={uri} label={title} style={sharedStyles.fill} />
      </Zoomable>
      <ViewerBar onZoom={(factor) => zoom.current?.by(factor)} />
    </>
  );
}
