<resources>
    <color name="background">#0C1411</color>
    <color name="primary">#3DC98A</color>
</resources>
