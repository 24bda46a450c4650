<resources>
    <color name="background">#0C0F14</color>
    <color name="primary">#8FACFF</color>
</resources>
