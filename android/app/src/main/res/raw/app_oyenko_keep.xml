<!-- The foreground service looks its icon up by name, which resource shrinking cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
