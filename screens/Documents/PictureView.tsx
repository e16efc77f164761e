import { useEffect, useEffectEvent } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { MediaImage } from "../../components";
import Zoomable, { MOST_ZOOM } from "../../components/media/Zoomable";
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
  const zoom = useSharedValue(1);
  const shown = useEffectEvent(onShown);
  useEffect(() => void shown(), []);
  return (
    <>
      <Zoomable zoom={zoom} onSwipe={() => {}}>
        <MediaImage whole url={uri} label={title} style={sharedStyles.fill} />
      </Zoomable>
      <ViewerBar
        onZoom={(factor) =>
          zoom.set(withTiming(Math.max(1, Math.min(MOST_ZOOM, zoom.get() * factor))))
        }
      />
    </>
  );
}
