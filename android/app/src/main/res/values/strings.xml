<resources>
    <string name="app_name">Tactus</string>
    <string name="input_microphone">Microphone</string>
    <string name="input_other_apps">Other apps</string>
    <string name="midi_device">MIDI device</string>
    <string name="notification_channel">Playback, recording and export</string>
    <string name="notification_exporting">Exporting</string>
    <string name="notification_playing">Playing</string>
    <string name="notification_recording">Audio input is on</string>
    <string name="notification_stop">Stop</string>
    <string name="route_headset">Headphones</string>
    <string name="route_speaker">Speaker</string>
</resources>
