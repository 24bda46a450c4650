# MediaMTX 1.17 as Bongsu's stream server. Gateways publish over RTSPS and phones read HLS.
# A variable named MTX_<KEY>, such as MTX_AUTHHTTPADDRESS, overrides a key.

# Drops a publisher whose uplink is cut, so that its last segments are not served for long.
readTimeout: 5s

authMethod: http
authHTTPAddress: http://127.0.0.1:8000/cameras/authorize
authHTTPExclude: []

# BONGSU_STREAM_PUBLISH_URL points here.
rtsp: true
rtspTransports: [tcp]
rtspEncryption: strict
rtspsAddress: :8322
rtspServerKey: /etc/mediamtx/server.key
rtspServerCert: /etc/mediamtx/server.crt

# BONGSU_STREAM_URL points to the TLS proxy in front of this address.
hls: true
hlsAddress: 127.0.0.1:8888
hlsTrustedProxies: [127.0.0.1]
hlsVariant: lowLatency

rtmp: false
srt: false
webrtc: false

paths:
  all_others:
