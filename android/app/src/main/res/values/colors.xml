<resources>
    <color name="background">#FAFBFC</color>
    <color name="bootsplash_background">#2563EB</color>
    <color name="primary">#2563EB</color>
</resources>
