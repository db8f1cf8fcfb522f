<resources>
    <string name="app_name" translatable="false">Giebel</string>
    <string name="share_target_label">Import listing</string>
</resources>
