// What each studio surface says once about the gestures that it cannot show. Settings store these keys.

export const GESTURE_HINTS = {
  steps: 'Hold a step to edit it. Drag it up or down for velocity, or sideways to fill.',
  notes: 'Drag a note to move it, or its end to resize it. Two fingers scroll and zoom.',
  knobs: 'Drag a knob up or down. Double-tap resets it, and holding it automates it.',
  timeline: 'Hold a clip to move it, and pinch to zoom. Drag along the ruler to loop.',
  mixer: 'Tap a name for its effects. Double-tap a fader for 0 dB; hold it to automate.',
} as const;

export type GestureHintId = keyof typeof GESTURE_HINTS;
