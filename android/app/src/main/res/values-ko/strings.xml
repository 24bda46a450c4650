<resources>
    <string name="app_name">봉수</string>

    <string name="channel_fire_siren">화재 경보 (사이렌)</string>
    <string name="channel_fire_bell">화재 경보 (경종)</string>
    <string name="channel_fire_pulse">화재 경보 (저음 신호)</string>
    <string name="channel_faults">고장 및 통신 끊김</string>
    <string name="channel_monitoring">연결 상태</string>

    <string name="monitoring_connected_title">경보 감시 중</string>
    <string name="monitoring_connected_text">연결됨. 이 휴대폰으로 화재 경보를 받습니다.</string>
    <string name="monitoring_disconnected_title">연결 안 됨</string>
    <string name="monitoring_disconnected_text">화재 경보를 받을 수 없습니다. 다시 연결하는 중…</string>
    <string name="monitoring_stopped_title">화재 알림이 중단되었습니다</string>
    <string name="monitoring_stopped_text">봉수를 열면 다시 시작됩니다.</string>
</resources>
