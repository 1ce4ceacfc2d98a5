import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { encodePhoto } from './files';

const FRAME_WIDTH = 900;
const FRAME_HEIGHT = 1600;
const CANVAS_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

function drawDocument(context) {
  context.fillStyle = 'darkslategray';
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.fillStyle = 'ivory';
  context.fillRect(150, 600, 600, 400);
  context.fillStyle = 'lightsteelblue';
  context.fillRect(190, 720, 170, 220);
  [730, 810, 890].forEach((top) => context.fillRect(400, top, 300, 28));
  context.fillStyle = 'midnightblue';
  context.font = 'bold 44px sans-serif';
  context.fillText('SPECIMEN', 190, 680);
}

/** A camera that always sees a specimen document. It has the props of the device's `CameraView`. */
export default function CameraView({ ref, onReady, style }) {
  const canvasRef = useRef(null);
  const notifyReady = useEffectEvent(() => onReady?.());

  useImperativeHandle(ref, () => ({ takePhoto: () => encodePhoto(canvasRef.current) }));

  useEffect(() => {
    drawDocument(canvasRef.current.getContext('2d'));
    notifyReady();
  }, []);

  return (
    <View style={style}>
      <canvas ref={canvasRef} width={FRAME_WIDTH} height={FRAME_HEIGHT} style={CANVAS_STYLE} />
    </View>
  );
}
