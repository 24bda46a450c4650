<resources>
    <color name="brand">#13224F</color>
    <color name="background">#F3F4F7</color>
    <color name="primary">#1F4FD8</color>
</resources>
