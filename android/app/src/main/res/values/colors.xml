<resources>
    <color name="cover">#F47A2A</color>
</resources>
