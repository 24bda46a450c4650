<resources>
    <string name="app_name">Bongsu</string>

    <string name="channel_fire_siren">Fire alarms (Siren)</string>
    <string name="channel_fire_bell">Fire alarms (Bell)</string>
    <string name="channel_fire_pulse">Fire alarms (Low pulse)</string>
    <string name="channel_faults">Faults and outages</string>
    <string name="channel_monitoring">Connection status</string>

    <string name="monitoring_connected_title">Watching for alarms</string>
    <string name="monitoring_connected_text">Connected. Fire alarms will reach this phone.</string>
    <string name="monitoring_disconnected_title">Not connected</string>
    <string name="monitoring_disconnected_text">Fire alarms can’t reach this phone. Reconnecting…</string>
    <string name="monitoring_stopped_title">Fire alerts have stopped</string>
    <string name="monitoring_stopped_text">Open Bongsu to turn them back on.</string>
</resources>
