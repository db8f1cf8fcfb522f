<resources>
    <string name="app_name">Giebel</string>
</resources>
