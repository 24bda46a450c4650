<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <meta name="referrer" content="no-referrer" />
    <title>Bongsu</title>
    <style>
      html {
        background: #000;
      }
      video {
        position: fixed;
        inset: 0;
        width: 100%;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <video
      autoplay
      muted
      playsinline
      disablepictureinpicture
      disableremoteplayback
      data-library-url="{{libraryUrl}}"
      data-playlist-url="{{playlistUrl}}"
    ></video>
    <script>
      // Posts 'frame' to the app while the picture advances. The app times the messages, so any
      // failure of this page reads as "not live".
      const CHECK_INTERVAL_MS = 1000
      const STALL_TIMEOUT_MS = 3000
      const START_TIMEOUT_MS = 8000
      const LIBRARY_RETRY_DELAY_MS = 2000
      // Playback that falls 3 segments behind the camera jumps forward.
      const HLS_CONFIG = {
        backBufferLength: 10,
        liveMaxLatencyDurationCount: 3,
        liveSyncDurationCount: 1,
        maxLiveSyncPlaybackRate: 1.5
      }

      const video = document.querySelector('video')
      const { libraryUrl, playlistUrl } = video.dataset
      let hls = null
      let latestFrameTime = 0
      let restartAt = 0

      function startPlayback() {
        restartAt = performance.now() + START_TIMEOUT_MS
        if (Hls.isSupported()) {
          hls?.destroy()
          hls = new Hls(HLS_CONFIG)
          hls.loadSource(playlistUrl)
          hls.attachMedia(video)
        } else {
          // An iPhone before iOS 17.1 has no Media Source API, and plays HLS itself.
          video.src = playlistUrl
        }
      }

      function getFrameTime() {
        return hls ? hls.playingDate?.getTime() : video.getStartDate().getTime() + video.currentTime * 1000
      }

      // Compares recording times, because a restart replays the last segments of a dead stream.
      function reportProgress() {
        const frameTime = getFrameTime()
        if (frameTime > latestFrameTime && video.readyState >= video.HAVE_FUTURE_DATA) {
          latestFrameTime = frameTime
          restartAt = performance.now() + STALL_TIMEOUT_MS
          window.ReactNativeWebView?.postMessage('frame')
        }
      }

      function restartIfStalled() {
        if (performance.now() >= restartAt) startPlayback()
      }

      // MediaMTX serves the hls.js release that matches its own version.
      function loadLibrary() {
        const script = document.createElement('script')
        script.src = libraryUrl
        script.onload = () => {
          startPlayback()
          setInterval(restartIfStalled, CHECK_INTERVAL_MS)
        }
        script.onerror = () => {
          script.remove()
          setTimeout(loadLibrary, LIBRARY_RETRY_DELAY_MS)
        }
        document.head.append(script)
      }

      video.addEventListener('timeupdate', reportProgress)
      loadLibrary()
    </script>
  </body>
</html>
